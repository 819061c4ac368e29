import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { TEST_LOGINS } from '../demo/logins';
import { tokens } from './browser-stores';
import { activity, notifier } from './panel';
import { SwitchBoard } from './SwitchBoard';
import { apiUrl, phoneName } from './tab';

const smsSchema = z.array(z.object({ to: z.string(), text: z.string() }));

async function signInAs(phone: string): Promise<void> {
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ phone }),
  };
  await tokens.write(await (await fetch(`${apiUrl}/dev/session`, request)).text());
  location.assign('/');
}

/** Shows what the stand-ins were given, and plays the parts of a phone that a browser lacks. */
export function Drawer(): ReactNode {
  const { handovers } = useStore(activity);
  const raised = useStore(activity, () => notifier.shown);
  const scheduled = useStore(activity, () => notifier.scheduled);
  const [codes, setCodes] = useState<z.infer<typeof smsSchema>>([]);
  const fetchCodes = async (): Promise<void> =>
    setCodes(smsSchema.parse(await (await fetch(`${apiUrl}/dev/sms`)).json()));

  return (
    <details open={innerWidth >= 1000}>
      <summary>Dev drawer · phone {phoneName}</summary>
      <a href={`/?phone=${(Number(phoneName) || 1) + 1}`} target="_blank" rel="noreferrer">
        Open another phone
      </a>

      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({ phone, label }) => (
        <button key={phone} onClick={() => void signInAs(phone)}>
          {label}
        </button>
      ))}

      <h2>Sign-in codes</h2>
      <button onClick={() => void fetchCodes()}>Show the latest</button>
      {codes.slice(-3).map(({ to, text }) => (
        <p key={text}>{`${to}: ${text}`}</p>
      ))}

      <SwitchBoard />

      <h2>Notifications</h2>
      {[...raised, ...scheduled].map((shown, index) => (
        <button key={index} onClick={() => notifier.tap(shown)}>
          {'at' in shown && `${new Date(Number(shown.at)).toLocaleString()} `}
          {`${shown.title}: ${shown.body}`}
        </button>
      ))}

      <h2>Handed to other apps</h2>
      {handovers.map(({ via, to = '', text }, index) =>
        via === 'print' ? (
          <button
            key={index}
            onClick={() => open(URL.createObjectURL(new Blob([text], { type: 'text/html' })))}
          >
            Open the printed page
          </button>
        ) : (
          <p key={index}>{`${via} ${to}: ${text}`}</p>
        ),
      )}
    </details>
  );
}
