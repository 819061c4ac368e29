import { codeSentTo } from '../../dev/acting/new-shop';
import type { Handset } from './handset';

/** Asks for a code from the first screen, and reads it from the stand-in gateway. */
export async function askForCode(app: Handset, phone: string) {
  await app.fill(app.t('account.welcome.phone'), phone.replace('+88', ''));
  await app.tap(app.t('account.welcome.sendCode'));
  await app.find('textbox', app.t('account.welcome.code')).waitFor();
  return codeSentTo(process.env.E2E_API, phone);
}

export async function signIn(app: Handset, phone: string) {
  await app.fill(app.t('account.welcome.code'), await askForCode(app, phone));
}

export async function giveNames(app: Handset, name: string, businessName: string) {
  await app.fill(app.t('account.welcome.name'), name);
  await app.fill(app.t('account.welcome.businessName'), businessName);
  await app.shot('names');
  await app.tap(app.t('account.welcome.start'));
}
