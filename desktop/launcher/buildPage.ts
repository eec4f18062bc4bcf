import {join} from 'node:path';
import tailwindcss from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import {build} from 'vite';
import {getColorVariables} from '../../core/palette';
import {TAILWIND_THEME} from '../../core/tailwindTheme';

const SOURCE_DIRECTORY = join(__dirname, '../ui');

const tailwindPlugin = tailwindcss({
  content: [join(SOURCE_DIRECTORY, '**/*.{html,ts,tsx}')],
  theme: {extend: TAILWIND_THEME},
  plugins: [
    plugin(api =>
      api.addBase({
        ':root': getColorVariables('light'),
        '@media (prefers-color-scheme: dark)': {
          ':root': getColorVariables('dark'),
        },
      }),
    ),
  ],
});

/** Bundles desktop/ui, with its Worker, into `outputDirectory`. */
export async function buildPage(outputDirectory: string): Promise<void> {
  await build({
    configFile: false,
    root: SOURCE_DIRECTORY,
    logLevel: 'error',
    css: {postcss: {plugins: [tailwindPlugin]}},
    worker: {format: 'es'},
    build: {outDir: outputDirectory, emptyOutDir: true},
  });
}
