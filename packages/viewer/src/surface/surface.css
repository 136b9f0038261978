/* Colours come from the theme's paper and ink, except the selection's blue and the spotlight's amber. */
.stage {
  --selection: #2563eb;
  --spotlight: #facc15;
  --faint: color-mix(in srgb, var(--ink) 65%, var(--paper));
  --table: color-mix(in srgb, var(--ink) 12%, var(--paper));
  position: fixed;
  inset: 0;
  overflow: clip;
  contain: strict;
  background: var(--table);
  color: var(--ink);
  font:
    15px/1.45 system-ui,
    sans-serif;
  touch-action: none;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}
.stage[data-dark='true'] {
  --selection: #60a5fa;
}
.stage [hidden] {
  display: none;
}
.stage button {
  border: 0;
  padding: 0;
  font: inherit;
  cursor: pointer;
}

.leaves,
.outgoing,
.leaf,
.pictures,
.layer,
.wash,
.ink,
.curl,
.back,
.rim {
  position: absolute;
  inset: 0;
}
.leaf,
.layer,
.wash,
.ink,
.curl,
.pictures,
.thumb {
  pointer-events: none;
}
.page,
.passage,
[data-tappable] {
  pointer-events: auto;
}
.stage:not([data-mode='scroll']) .leaf {
  will-change: transform;
  overflow: clip;
  background: var(--paper);
}
.stage:not([data-mode='scroll']) .leaf[data-second='true']:not(.opaque) {
  background: none;
}
.outgoing {
  z-index: 4;
  background: var(--paper);
  pointer-events: none;
}
.still {
  position: absolute;
  transform-origin: 0 0;
}
/* A page in waiting lies just off the screen, so that the compositor has its pixels before it is needed. */
.stage .leaf[hidden] {
  display: block;
  visibility: hidden;
  translate: 200% 0;
}
/* Until its picture comes it has nothing to get ready, and need not be laid out. */
.leaf[hidden] > .page:not([data-failed]) {
  display: none;
}
.picture {
  visibility: visible;
}
.blanking {
  position: fixed;
  top: 0;
  left: -2px;
  will-change: transform;
  width: 1px;
  height: 1px;
}
.blanking canvas {
  position: absolute;
}
.leaf.turning {
  z-index: 2;
}
.leaf.turned-over {
  z-index: 4;
  transform-origin: 0 0;
}
.page {
  position: absolute;
  left: 0;
  top: 0;
  overflow: clip;
  contain: strict;
  background: var(--paper);
  transform-origin: 0 0;
  will-change: transform;
}
.picture,
.picture canvas,
.box,
.passage,
.link,
.badge {
  position: absolute;
}
.folio,
.notice {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  color: var(--faint);
}
.folio::before {
  content: attr(data-number);
  font-size: 20px;
}
.page[data-failed='false'] .folio {
  display: none;
}
.page[data-failed='true'] .folio {
  padding-bottom: 72px;
}
.notice {
  margin: 0;
  padding: 24px;
  text-align: center;
}

.wash,
.ink {
  z-index: 1;
}
.wash {
  mix-blend-mode: multiply;
  opacity: 0.6;
}
.stage[data-dark='true'] .wash {
  mix-blend-mode: screen;
  opacity: 0.27;
}
.stage[data-blends='false'][data-dark] .wash {
  mix-blend-mode: normal;
}
.stage[data-blends='false'][data-dark='false'] .wash:not(.chosen) {
  opacity: 0.36;
}
.box {
  background: var(--colour);
  border-radius: 2px;
  box-shadow: 0 0 0 1px var(--colour);
}
.wash.chosen {
  --colour: var(--selection);
  opacity: 0.3;
}
.wash.lit {
  --colour: var(--spotlight);
}
.stage[data-dark='true'] :is(.wash.chosen, .wash.lit) {
  opacity: 0.36;
}
.ink {
  width: 100%;
  height: 100%;
}
.spot {
  position: absolute;
  margin: -11px;
  padding: 11px;
  border-radius: 50%;
  background: var(--colour);
}
.badge {
  width: 16px;
  height: 26px;
  background: none;
  z-index: 3;
}
.badge::before {
  content: '';
  position: absolute;
  inset: 5px 0;
  box-shadow:
    0 0 0 1px #0005,
    0 1px 3px #0005;
  background:
    repeating-linear-gradient(#000a 0 1.5px, #0000 0 3.5px) center / 50% 8.5px no-repeat,
    var(--colour);
}
/* What a finger can hit. */
.badge::after {
  content: '';
  position: absolute;
  inset: -9px calc(50% - 22px);
}
.badge.note::before {
  border-radius: 8px 8px 8px 2px;
}
.badge.sticker::before {
  border-radius: 2px 2px 7px 2px;
  rotate: -5deg;
}
.badge.drawing::before {
  border-radius: 50%;
  background:
    linear-gradient(-45deg, #0000 42%, var(--paper) 0 58%, #0000 0) center / 60% 60% no-repeat,
    var(--colour);
}
.badge:active::before {
  scale: 1.2;
}

.enlarge {
  --corner: linear-gradient(var(--faint) 0 0) no-repeat;
  position: absolute;
  box-sizing: content-box;
  margin: -4px;
  pointer-events: none;
  background:
    var(--corner) top right / 9px 1.5px,
    var(--corner) top right / 1.5px 9px,
    var(--corner) bottom left / 9px 1.5px,
    var(--corner) bottom left / 1.5px 9px;
}
.stage .enlarge {
  padding: 4px;
}

.passage {
  margin: 0;
  overflow: clip;
  contain: strict;
  opacity: 0;
  font-size: 2px;
  cursor: text;
}
.links {
  z-index: 2;
}
.link {
  background: none;
  border-radius: 2px;
}
.link::before {
  content: '';
  position: absolute;
  inset: -8px;
  z-index: -1;
}
.link:is(:active, :focus-visible) {
  background: color-mix(in srgb, var(--selection) 25%, transparent);
}

.ring {
  position: absolute;
  z-index: 1;
  margin: -12px;
  padding: 10px;
  border: 2px solid var(--selection);
  border-radius: 50%;
  background: color-mix(in srgb, var(--selection) 25%, transparent);
}
.handle {
  position: absolute;
  left: -1px;
  top: 0;
  z-index: 3;
  width: 2px;
  background: var(--selection);
  cursor: grab;
}
.handle::before {
  content: '';
  position: absolute;
  left: -21px;
  width: 44px;
  height: 44px;
}
.handle::after {
  content: '';
  position: absolute;
  left: -5px;
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: inherit;
}
.handle[data-handle='start']::before {
  bottom: 50%;
}
.handle[data-handle='start']::after {
  bottom: calc(100% - 1px);
}
.handle[data-handle='end']::before {
  top: 50%;
}
.handle[data-handle='end']::after {
  top: calc(100% - 1px);
}

.shade,
.show-through {
  position: absolute;
  left: 0;
  top: 0;
  transform-origin: 0 0;
  will-change: transform;
}
.shade {
  width: 256px;
  height: 256px;
}
.cast {
  z-index: 1;
  background: linear-gradient(to right, #0000, #0007 30%, #0003 50%, #00000012 75%, #0000);
}
.rim {
  z-index: 3;
  background: color-mix(in srgb, var(--ink) 22%, transparent);
  will-change: transform;
}
.back {
  z-index: 3;
  background: color-mix(in srgb, var(--ink) 4%, var(--paper));
  will-change: transform;
}
.stage[data-dark='true'] .back {
  background: color-mix(in srgb, var(--ink) 12%, var(--paper));
}
.stage[data-mode] .back.clear {
  z-index: 5;
  background: none;
}
.show-through {
  opacity: 0.16;
}
.roll {
  background: linear-gradient(to right, #0005, #0002 8%, #0000 22%, #ffffff1c 34%, #fff0);
}

.thumb {
  position: absolute;
  top: 0;
  right: 3px;
  width: 3px;
  border-radius: 2px;
  background: var(--faint);
  opacity: 0;
  will-change: transform;
}
.thumb[data-shown='true'] {
  opacity: 0.7;
}
.stage .turner {
  position: absolute;
  left: 50%;
  top: 50%;
  z-index: 4;
  translate: -50% -50%;
  background: var(--ink);
  color: var(--paper);
}
.stage .turner:not(:focus-visible) {
  width: 1px;
  height: 1px;
  overflow: clip;
  opacity: 0;
  pointer-events: none;
}
.stage .turner:focus-visible {
  padding: 12px 20px;
  border-radius: 22px;
}
