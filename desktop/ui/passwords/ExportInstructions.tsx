import {useState} from 'react';
import type {ReactElement} from 'react';
import {NumberedSteps} from '../components/NumberedSteps';
import {EXPORT_GUIDES} from './exportGuides';

export function ExportInstructions(): ReactElement {
  const [selectedGuide, setSelectedGuide] = useState(EXPORT_GUIDES[0]);
  return (
    <section className="card flex flex-col p-6">
      <fieldset>
        <legend className="text-section font-bold">
          Where do you keep your passwords?
        </legend>
        <div className="mt-4 flex flex-wrap gap-2">
          {EXPORT_GUIDES.map(guide => (
            <label key={guide.name} className="relative">
              <input
                type="radio"
                name="password-manager"
                checked={guide === selectedGuide}
                onChange={() => setSelectedGuide(guide)}
                className="peer absolute inset-0 size-full cursor-pointer appearance-none rounded-full"
              />
              <span className="block rounded-full border px-3.5 py-2 text-secondary font-medium peer-checked:border-accent peer-checked:bg-accent-soft peer-checked:text-accent peer-hover:border-accent">
                {guide.name}
              </span>
            </label>
          ))}
        </div>
      </fieldset>
      <div aria-live="polite" className="mt-5 min-h-56 border-t pt-5">
        <h2 className="mb-3 font-bold">Export from {selectedGuide.name}</h2>
        <NumberedSteps
          steps={[
            ...selectedGuide.steps,
            'Save the file, then drop it on this window.',
          ]}
        />
      </div>
    </section>
  );
}
