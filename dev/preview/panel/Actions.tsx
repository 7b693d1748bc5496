import { type ReactElement, useState } from 'react';

interface ActionsProps {
  label: string;
  /** By button label. A returned string is shown. */
  actions: Record<string, () => unknown>;
}

export function Actions({ label, actions }: ActionsProps): ReactElement {
  const [outcome, setOutcome] = useState<{ role: 'status' | 'alert'; text: string } | null>(null);

  async function runAction(action: () => unknown): Promise<void> {
    setOutcome(null);
    try {
      const result = await action();
      if (typeof result === 'string') setOutcome({ role: 'status', text: result });
    } catch (error) {
      setOutcome({ role: 'alert', text: String(error) });
    }
  }

  return (
    <fieldset>
      <legend>{label}</legend>
      {Object.entries(actions).map(([name, action]) => (
        <button key={name} onClick={() => void runAction(action)}>
          {name}
        </button>
      ))}
      {outcome && <p role={outcome.role}>{outcome.text}</p>}
    </fieldset>
  );
}
