import { beforeAll, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useRef, useState } from 'react';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Platform } from 'react-native';
import { Overlay, Overlays } from '@/components/layout/Overlay';
import { Input } from '@/components/ui/Input';
import { newShopAt } from '../../../dev/acting/new-shop';
import { API_URL, fill, launchSignedIn, sees, t, tap } from './support/app';
import { clearedBars } from './support/bars';

let shop;
beforeAll(async () => {
  shop = await newShopAt(API_URL);
});

function moveKeyboard(way: 'Show' | 'Hide') {
  const event = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${way}`;
  return act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500 } }));
}

test('the tab bar gives its room to the keyboard', async () => {
  await launchSignedIn(shop);
  await sees(t('kit.tabs.inbox'));
  await moveKeyboard('Show');
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  await moveKeyboard('Hide');
  expect(screen.queryAllByRole('tab')).toHaveLength(5);
});

test('a sheet ends at the home bar, or at the keyboard once that covers the bar', async () => {
  await launchSignedIn(shop);
  await tap(t('kit.sort'));
  await sees(t('ledger.order.recent'));
  expect(clearedBars()).toEqual({ top: true, bottom: true });

  const [app] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  fireEvent(app, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 640 } } });
  await moveKeyboard('Show');
  expect(app).toHaveStyle({ paddingBottom: 140 });
  expect(app).toContainElement(screen.getByText(t('ledger.order.recent')));
  expect(clearedBars()).toEqual({ top: true, bottom: false });
});

test.each([
  ['a screen', t('kit.settings'), t('account.settings.thisPhone')],
  ['a sheet', t('kit.sort'), t('ledger.order.recent')],
])('the keyboard goes when %s covers its field', async (_, button, shown) => {
  await launchSignedIn(shop);
  await fill(t('ledger.search'), 'Kar');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await tap(button);
  await sees(shown);
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(screen.queryByLabelText(t('ledger.search'))).toBeNull();
});

test('a field in an overlay never holds older text than its owner', async () => {
  const commits = [];
  function Owner() {
    const [text, setText] = useState('');
    const field = useRef(null);
    useLayoutEffect(() => void commits.push([text, field.current?.props.value]));
    return (
      <Overlay>
        <Input ref={field} label="Name" value={text} onChangeText={setText} />
      </Overlay>
    );
  }
  render(<Owner />, { wrapper: Overlays });
  await fill('Name', 'ক');
  await fill('Name', 'কর');
  expect(commits.slice(1)).toEqual([
    ['ক', 'ক'],
    ['কর', 'কর'],
  ]);
});
