import { canOpenURL, openURL } from 'expo-linking';
import { sendSMSAsync } from 'expo-sms';
import type { Messenger } from '../device';

const WHATSAPP = 'whatsapp://send';

export const messenger: Messenger = {
  async composeSms(phone, text) {
    await sendSMSAsync(phone ? [phone] : [], text);
  },

  // iOS rejects where Android answers false.
  hasWhatsApp: () => canOpenURL(WHATSAPP).catch(() => false),

  async composeWhatsApp(phone, text) {
    const recipient = phone ? `phone=${phone.replace('+', '')}&` : '';
    await openURL(`${WHATSAPP}?${recipient}text=${encodeURIComponent(text)}`);
  },
};
