import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createCanvas, Path2D } from '@napi-rs/canvas';
import memoize from 'lodash/memoize';
import times from 'lodash/times';
import { drawParcelScene } from '../fakes/parcelScene';

const SIGNATURE_POINT_COUNT = 240;

/** A synthesised French sentence. */
export const VOICE_NOTE = {
  content: readFileSync(path.join(__dirname, 'voiceNote.m4a')),
  durationS: 6,
};

/** Returns a JPEG of the parcel scene, magnified by `scale` around the parcel. */
export const drawPhoto = memoize(scale => {
  const canvas = createCanvas(900, 1200);
  const context = canvas.getContext('2d');
  context.translate(450 * (1 - scale), 1100 * (1 - scale));
  context.scale(scale, scale);
  drawParcelScene(context);
  return canvas.toBuffer('image/jpeg', 70);
});

/** A row of loops whose heights follow the letters of `signerName`. */
function buildSignaturePath(signerName) {
  const loopCount = Math.min(9, signerName.length);
  const points = times(SIGNATURE_POINT_COUNT, index => {
    const progress = index / SIGNATURE_POINT_COUNT;
    const loopIndex = Math.floor(progress * loopCount);
    const angle = 2 * Math.PI * progress * loopCount;
    const height =
      loopIndex === 0 ? 85 : 14 + (signerName.charCodeAt(loopIndex) % 4) * 15;
    const rise = height * (1 - Math.cos(angle));
    const x = 70 + 440 * progress + 24 * Math.sin(angle) + 0.3 * rise;
    const y = 230 - 45 * progress - rise;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}M110 262L540 214`;
}

export function drawSignature(signerName) {
  const svgPath = buildSignaturePath(signerName);
  const canvas = createCanvas(600, 300);
  const context = canvas.getContext('2d');
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, canvas.width, canvas.height);
  Object.assign(context, {
    strokeStyle: '#121820',
    lineWidth: 4,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.stroke(new Path2D(svgPath));
  return { content: canvas.toBuffer('image/png'), svgPath, signerName };
}
