/** A setting from the address, which this tab then keeps: `?phone=2` makes it a phone of its own. */
function tabSetting(name: string, usual: string): string {
  const value =
    new URLSearchParams(location.search).get(name) ?? sessionStorage.getItem(name) ?? usual;
  sessionStorage.setItem(name, value);
  return value;
}

export const phoneName = tabSetting('phone', '1');
export const apiUrl = tabSetting('api', 'http://127.0.0.1:3000');
