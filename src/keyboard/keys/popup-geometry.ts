import { clamp, type Frame } from './key-geometry';
import type { Point } from './key-types';

const CELL_HEIGHT = 42;
const CELL_WIDTH = 36;
const WIDE_CELL_WIDTH = 56;

const POPUP_PADDING = 4;

export interface PopupChoice {
  text: string;
  frame: Frame;
}

/** The long-press choices above a key. All frames are relative to the grid. */
export interface Popup {
  frame: Frame;
  /** The first lies nearest to the key. */
  choices: readonly PopupChoice[];
}

export function createPopup(
  texts: readonly string[],
  keyFrame: Frame,
  gridWidth: number,
): Popup {
  const hasWideText = texts.some(text => /^[.\w]{2,}$/.test(text));
  const cellWidth = hasWideText ? WIDE_CELL_WIDTH : CELL_WIDTH;
  const rowCount = Math.ceil(
    (texts.length * cellWidth) / (gridWidth - 2 * POPUP_PADDING),
  );
  const columnCount = Math.ceil(texts.length / rowCount);
  const width = columnCount * cellWidth;
  const keyCenter = keyFrame.x + keyFrame.width / 2;
  const centerLeft = keyCenter - cellWidth / 2;
  const countCells = (distance: number) =>
    Math.max(0, Math.floor((distance - POPUP_PADDING) / cellWidth));
  // Near an edge the popup moves by whole cells, so that the first choice stays above the key.
  const leftCount = clamp(
    Math.floor((columnCount - 1) / 2),
    columnCount - 1 - countCells(gridWidth - centerLeft - cellWidth),
    countCells(centerLeft),
  );
  const left = clamp(
    centerLeft - leftCount * cellWidth,
    POPUP_PADDING,
    gridWidth - width - POPUP_PADDING,
  );
  const bottom = keyFrame.y - POPUP_PADDING;
  const getKeyDistance = (x: number) =>
    Math.round(Math.abs(x + cellWidth / 2 - keyCenter));
  const columns = Array.from(
    { length: columnCount },
    (_item, index) => left + index * cellWidth,
  ).sort((a, b) => getKeyDistance(a) - getKeyDistance(b) || b - a);

  return {
    frame: {
      x: left - POPUP_PADDING,
      y: bottom - rowCount * CELL_HEIGHT - POPUP_PADDING,
      width: width + 2 * POPUP_PADDING,
      height: rowCount * CELL_HEIGHT + 2 * POPUP_PADDING,
    },
    choices: texts.map((text, index) => ({
      text,
      frame: {
        x: columns[index % columnCount],
        y: bottom - (Math.floor(index / columnCount) + 1) * CELL_HEIGHT,
        width: cellWidth,
        height: CELL_HEIGHT,
      },
    })),
  };
}

export function findChoiceIndex({ choices }: Popup, { x, y }: Point): number {
  // The finger selects from below, where it does not cover the choice.
  const distances = choices.map(({ frame }) =>
    Math.hypot(frame.x + frame.width / 2 - x, frame.y + frame.height - y),
  );
  return distances.indexOf(Math.min(...distances));
}
