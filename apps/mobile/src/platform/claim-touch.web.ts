let isClaimed = false;

// A browser lets only a listener that was there when the finger came down refuse what the touch would do.
for (const name of ['touchmove', 'touchend', 'contextmenu']) {
  document.addEventListener(name, (event) => isClaimed && event.cancelable && event.preventDefault(), {
    passive: false,
  });
}
document.addEventListener('pointerdown', () => (isClaimed = false), { capture: true });

export function claimTouch(): void {
  isClaimed = true;
}
