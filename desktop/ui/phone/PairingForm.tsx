import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {ReactElement, SubmitEvent} from 'react';
import {
  formatPairingCode,
  PAIRING_CODE_LENGTH,
  parsePairingCode,
} from '../../../core/sync/pairingCode';
import type {PairingCodeProblem} from '../../../core/sync/pairingCode';
import {Button} from '../components/Button';
import {InlineError} from '../components/InlineError';
import {getErrorCode, pairPhone} from '../launcher/requests';

const CODE_PROBLEM_TEXTS: Record<PairingCodeProblem, string> = {
  character:
    'The code has only numbers and letters, and never a U. Check it against your phone.',
  length: `The code has ${PAIRING_CODE_LENGTH} numbers and letters, in groups of four.`,
  checksum: 'That code has a typo. Check it against your phone.',
};

function describePairingError(error: Error): string {
  switch (getErrorCode(error)) {
    case 'no_credential_store':
      return 'Pairing needs this computer’s keychain to keep the code safe, and it is locked or missing. On Linux, install and unlock GNOME Keyring or KWallet. Scanning works without it.';
    case 'no_server':
      return 'This copy of Porchlight has no sync server. Start it with PORCHLIGHT_SERVER_URL set to the address your phone uses.';
    default:
      return 'Pairing didn’t work. Try again.';
  }
}

export function PairingForm(): ReactElement {
  const [input, setInput] = useState('');
  const [codeProblem, setCodeProblem] = useState<PairingCodeProblem | null>(
    null,
  );
  const pairing = useMutation({mutationFn: pairPhone});
  const errorText = codeProblem
    ? CODE_PROBLEM_TEXTS[codeProblem]
    : pairing.error && describePairingError(pairing.error);

  function submitCode(event: SubmitEvent): void {
    event.preventDefault();
    const parsedCode = parsePairingCode(input);
    setInput(formatPairingCode(input));
    setCodeProblem(parsedCode.isValid ? null : parsedCode.problem);
    if (parsedCode.isValid) {
      pairing.mutate(parsedCode.code);
    }
  }

  return (
    <form onSubmit={submitCode} className="flex flex-col gap-2">
      <label htmlFor="pairing-code" className="text-secondary font-semibold">
        Pairing code
      </label>
      <input
        id="pairing-code"
        autoComplete="off"
        spellCheck={false}
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX-XXXX"
        aria-invalid={codeProblem !== null}
        aria-describedby={errorText ? 'pairing-error' : undefined}
        value={input}
        onChange={event => {
          setInput(event.target.value);
          setCodeProblem(null);
        }}
        className="text-field h-[52px] w-full px-4 font-mono text-lg uppercase tracking-wider aria-[invalid=true]:border-danger"
      />
      {errorText && <InlineError id="pairing-error">{errorText}</InlineError>}
      <Button type="submit" className="mt-2" isBusy={pairing.isPending}>
        Pair
      </Button>
    </form>
  );
}
