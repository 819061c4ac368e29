export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
