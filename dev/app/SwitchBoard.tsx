import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PERMISSIONS, type Switches, switches } from './panel';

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

export function SwitchBoard(): ReactNode {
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
