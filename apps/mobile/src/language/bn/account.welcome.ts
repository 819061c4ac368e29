import type { welcome as english } from '../en/account.welcome';

export const welcome: typeof english = {
  appName: 'জোড়াখাতা',
  promise: 'দোকানের হিসাব, পাই পাই মিলে যাবে।',
  language: 'ভাষা',
  benefits: {
    dues: {
      title: 'কার কাছে কত বাকি',
      body: 'ইন্টারনেট ছাড়াও চলে',
    },
    stock: {
      title: 'বিক্রি, স্টক আর ক্যাশ',
      body: 'স্ক্যান করে বেচুন, আজকের লাভ দেখুন',
    },
    matched: {
      title: 'মহাজনের সাথে এক হিসাব',
      body: 'একবার লিখলেই দুই খাতায় মিল',
    },
  },
  phone: 'মোবাইল নম্বর',
  phoneHint: 'এই নম্বরে এসএমএসে একটি কোড যাবে।',
  sendCode: 'কোড পাঠান',
  needsInternet: 'সাইন ইন করতে ইন্টারনেট লাগবে',
  expired: 'আবার সাইন ইন করুন। আপনার লেখা হিসাব এই ফোনে নিরাপদ আছে।',
  code: 'ছয় অঙ্কের কোড',
  codeSent: '{{phone}} নম্বরে পাঠানো ছয় অঙ্কের কোডটি লিখুন।',
  resend: 'নতুন কোড পাঠান',
  resent: 'নতুন কোড পাঠানো হয়েছে।',
  changeNumber: 'নম্বর বদলান',
  otherNumber: 'অন্য নম্বরে সাইন ইন করুন',
  name: 'আপনার নাম',
  businessName: 'দোকানের নাম (না দিলেও চলবে)',
  businessHint: 'আপনার পাঠানো রসিদ আর হিসাবে এই নাম থাকবে।',
  start: 'আমার খাতা খুলুন',
  restoring: 'আপনার খাতা আনা হচ্ছে',
  restored: '{{percent, digits}}% হয়েছে',
  restorePaused: 'ইন্টারনেটের অপেক্ষায়। এখান থেকেই আবার চলবে।',
};
