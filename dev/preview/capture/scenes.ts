import { type FrameShape, isDocumentShape, VIEWFINDER_SIZE } from '@models/cameraFrame';
import { createContext } from './canvasBitmap';
import { drawDocument } from './documentScenes';
import { generateRandomNumber, Painter } from './painter';
import { drawPortrait } from './portraitScene';
import { WORK_SCENES } from './workScenes';

const PIXELS_PER_UNIT = 4;

export const SCENE_SIZE = {
  width: VIEWFINDER_SIZE.width * PIXELS_PER_UNIT,
  height: VIEWFINDER_SIZE.height * PIXELS_PER_UNIT,
};

/** Draws what the camera sees. Colours, angles and numbers are random, so no two are equal. */
export function drawScene(shape: FrameShape, title: string, sceneIndex: number): HTMLCanvasElement {
  const context = createContext(SCENE_SIZE);
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  const painter = new Painter(context);
  const serialNumber = String(Math.floor(generateRandomNumber(1000, 10_000)));
  if (isDocumentShape(shape)) {
    drawDocument(painter, shape, title, serialNumber);
    return context.canvas;
  }
  const drawSubject =
    shape === 'face' ? drawPortrait : WORK_SCENES[sceneIndex % WORK_SCENES.length];
  drawSubject?.(painter, generateRandomNumber(0, 360));
  painter.fillBox('#0B1220B0', [104, 372, 92, 16], 8);
  painter.fillText('white', `SPECIMEN ${serialNumber}`, [150, 383], 9, 'center');
  return context.canvas;
}
