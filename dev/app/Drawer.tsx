import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { TEST_LOGINS } from '../demo/logins';
import { tokens } from './browser-stores';
import { activity, notifier, PERMISSIONS, type Switches, switches } from './panel';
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
            Open {to || 'the printed page'}
          </button>
        ) : (
          <p key={index}>{`${via} ${to}: ${text}`}</p>
        ),
      )}
    </details>
  );
}

function Tick({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactNode {
  return (
    <label>
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />{' '}
      {label}
    </label>
  );
}

function SwitchBoard(): ReactNode {
  const { denied, spoken, biometrics, unlocking, hasWhatsApp, isStorageFull } = useStore(switches);
  const set = (change: Partial<Switches>): void => void switches.setState(change);
  return (
    <>
      <h2>This phone</h2>
      <label>
        Hears{' '}
        <input
          type="text"
          value={spoken}
          onChange={({ target }) => set({ spoken: target.value })}
        />
      </label>
      <Tick
        label="Face ID is set up"
        value={biometrics === 'face'}
        onChange={(isOn) => set({ biometrics: isOn ? 'face' : 'notEnrolled' })}
      />
      <Tick
        label="Face ID knows me"
        value={unlocking === 'unlocked'}
        onChange={(isOn) => set({ unlocking: isOn ? 'unlocked' : 'failed' })}
      />
      <Tick
        label="WhatsApp is installed"
        value={hasWhatsApp}
        onChange={(isOn) => set({ hasWhatsApp: isOn })}
      />
      <Tick
        label="Storage is full"
        value={isStorageFull}
        onChange={(isOn) => set({ isStorageFull: isOn })}
      />
      {PERMISSIONS.map((name) => (
        <Tick
          key={name}
          label={`Deny ${name}`}
          value={denied.includes(name)}
          onChange={(isOn) =>
            set({ denied: isOn ? [...denied, name] : denied.filter((each) => each !== name) })
          }
        />
      ))}
    </>
  );
}
