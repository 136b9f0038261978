export function setSystemParts(scheme: 'light' | 'dark' | null): void {
  document.documentElement.style.colorScheme = scheme ?? '';
}
