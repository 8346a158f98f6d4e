import { Image } from 'expo-image';
import { createElement, useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Camera, CameraPreviewProps, Photo } from '@/lib/services/scanning';

import { recordEvent } from '../events';
import { getScenario, scenarioStore, type Scenario } from '../scenario';
import { drawPhoto } from './photo-picker';

/** What the camera points at. The recogniser reads the drawn pixels, not these strings. */
const SCENES: Record<Scenario['cameraScene'], { font: string; lines: string[] }> = {
  'tagalog-sign': { font: 'bold 76px sans-serif', lines: ['Bawal pumarada', 'sa harap ng bahay', 'Salamat'] },
  'japanese-notice': {
    font: '52px sans-serif',
    lines: ['明日は学校が休みです。', '宿題を忘れないでください。'],
  },
  blank: { font: '', lines: [] },
};
const WIDTH = 900;
const HEIGHT = 1400;
const LINE_HEIGHT = 120;

function drawScene(scene: Scenario['cameraScene']): Photo {
  const { font, lines } = SCENES[scene];
  return drawPhoto(WIDTH, HEIGHT, (context) => {
    context.fillStyle = '#b9a583';
    context.fillRect(0, 0, WIDTH, HEIGHT);
    context.fillStyle = '#f6eedb';
    context.fillRect(70, 430, WIDTH - 140, 480);
    Object.assign(context, { fillStyle: '#33200f', font, textAlign: 'center' });
    lines.forEach((line, index) => context.fillText(line, WIDTH / 2, 580 + index * LINE_HEIGHT));
  });
}

function Preview({ isLightOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const scene = useStore(scenarioStore, (scenario) => scenario.cameraScene);
  const photo = useMemo(() => drawScene(scene), [scene]);
  const startCamera = useEffectEvent(() => {
    if (getScenario().camera === 'unavailable') onError();
    else onReady({ takePhoto: async () => drawScene(getScenario().cameraScene) });
  });
  useEffect(() => startCamera(), []);
  useEffect(() => recordEvent('camera-light', isLightOn), [isLightOn]);
  return createElement(Image, {
    source: photo.uri,
    accessibilityLabel: 'Simulated camera',
    style: StyleSheet.absoluteFill,
  });
}

async function hasPermission(): Promise<boolean> {
  return getScenario().camera !== 'denied';
}

export const camera: Camera = { Preview, hasPermission, requestPermission: hasPermission };
