import { create, roundUp } from '../arena';

/** What is being drawn, with the sheet as it is stored: unrotated, and with rows counted from its foot. */
@unmanaged
export class View {
  sheetWidth: i32;
  sheetHeight: i32;
  /** Sheet pixels to a drawn pixel. */
  ratioX: f64;
  ratioY: f64;
  /** The columns to draw. */
  x: i32;
  width: i32;
  /** The bytes from one colour's row to the next. */
  pitch: i32;
}

export function createView(sheetWidth: i32, sheetHeight: i32, ratioX: f64, ratioY: f64, x: i32, width: i32): View {
  const view = create<View>();
  view.sheetWidth = sheetWidth;
  view.sheetHeight = sheetHeight;
  view.ratioX = ratioX;
  view.ratioY = ratioY;
  view.x = x;
  view.width = width;
  view.pitch = roundUp(width, 16);
  return view;
}
