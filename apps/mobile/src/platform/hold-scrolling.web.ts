let isHeld = false;

// A browser lets only a listener that was there when the finger came down refuse a scroll or a context menu.
for (const name of ['touchmove', 'contextmenu']) {
  document.addEventListener(name, (event) => isHeld && event.cancelable && event.preventDefault(), { passive: false });
}

export function holdScrolling(held: boolean): void {
  isHeld = held;
}
