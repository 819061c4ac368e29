import type { Instant } from '@jorakhata/domain/calendar';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Biometrics } from '@/device/device';
import type { Account } from './account';
import { savePreferences } from './preferences';

const GRACE_MS = 60_000;

interface LockState {
  isLocked: boolean;
  /** The app is not in front, so its content is hidden from the app switcher. */
  isCovered: boolean;
  /** False from a locked launch until the first unlock. */
  wasOpened: boolean;
  /** The phone's own screen lock was removed, so no prompt can succeed. */
  isStuck: boolean;
}

const OPEN = { isLocked: false, wasOpened: true, isStuck: false };

/** Locks a signed-in app at launch, and after a minute in the background. */
export class Lock {
  readonly state: StoreApi<LockState>;
  private leftAt?: Instant;
  private prompt?: ReturnType<Biometrics['unlock']>;

  constructor(
    private readonly account: Account,
    private readonly biometrics: Biometrics,
  ) {
    const isLocked = this.isArmed();
    this.state = createStore<LockState>(() => ({
      ...OPEN,
      isCovered: false,
      isLocked,
      wasOpened: !isLocked,
    }));
    account.state.subscribe(({ shop }) => {
      if (!shop) this.state.setState(OPEN);
    });
  }

  /** Tracks the app state. On iOS, `inactive` (a prompt, the app switcher) does not start the timer. */
  onAppStateChange(status: string): void {
    const now = this.account.device.now();
    if (status === 'background') this.leftAt ??= now;
    if (status !== 'active') return this.state.setState({ isCovered: this.isArmed() });

    const awayMs = now - (this.leftAt ?? now);
    this.leftAt = undefined;
    // A clock that was set back says nothing of how long the app was away.
    const hasExpired = this.isArmed() && (awayMs >= GRACE_MS || awayMs < 0);
    this.state.setState(({ isLocked }) => ({ isCovered: false, isLocked: isLocked || hasExpired }));
  }

  async unlock(message: string): Promise<void> {
    const outcome = await this.ask(message);
    this.state.setState(outcome === 'unlocked' ? OPEN : { isStuck: outcome === 'impossible' });
  }

  /** Only the phone's owner may switch the lock. Gives whether it was switched. */
  async setEnabled(lockEnabled: boolean, message: string): Promise<boolean> {
    const outcome = await this.ask(message);
    const isAllowed = outcome === 'unlocked' || (outcome === 'impossible' && !lockEnabled);
    if (isAllowed) await savePreferences(this.account, { lockEnabled });
    return isAllowed;
  }

  /** Gets past a stuck lock. Signs out before disabling it, so the books are never unguarded. */
  async signOutAndDisable(): Promise<void> {
    await this.account.leave('keep', this.account.state.getState().shop?.phone);
    await savePreferences(this.account, { lockEnabled: false });
  }

  private isArmed(): boolean {
    const { preferences, state } = this.account;
    return preferences.getState().lockEnabled && state.getState().shop !== undefined;
  }

  /** One prompt at a time: on Android a second one cancels the first. */
  private async ask(message: string): ReturnType<Biometrics['unlock']> {
    this.prompt ??= this.biometrics.unlock(message).finally(() => (this.prompt = undefined));
    const outcome = await this.prompt;
    // Android's passcode screen puts the app in the background, however long the typing takes.
    if (outcome === 'unlocked') this.leftAt &&= this.account.device.now();
    return outcome;
  }
}
