import { codeSentTo } from '../../dev/acting/new-shop';
import type { Handset } from './handset';

/** Asks for a code from the first screen, and reads it from the stand-in gateway. */
export async function askForCode(app: Handset, phone: string) {
  await app.fill(app.t('welcome.phone'), phone.replace('+88', ''));
  await app.tap(app.t('welcome.sendCode'));
  await app.find('textbox', app.t('welcome.code')).waitFor();
  return codeSentTo(process.env.E2E_API, phone);
}

export async function signIn(app: Handset, phone: string) {
  await app.fill(app.t('welcome.code'), await askForCode(app, phone));
}

export async function giveNames(app: Handset, name: string, businessName: string) {
  await app.fill(app.t('welcome.name'), name);
  await app.fill(app.t('welcome.businessName'), businessName);
  await app.shot('names');
  await app.tap(app.t('welcome.start'));
}
