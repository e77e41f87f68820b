import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import SignatureView, { type SignatureViewRef } from 'react-native-signature-canvas';
import { firstValueFrom, Subject, timeout } from 'rxjs';

import type { SignaturePadProps } from '@device/capture';
import type { Stroke } from '@models/signature';
import { lightColors } from '@theme/colors';
import { decodeDataUri } from '@utils/dataUri';
import { SECOND_MS } from '@utils/time';
import { decodeBitmap } from './bitmap';

const READ_TIMEOUT_MS = 10 * SECOND_MS;

// Removes the page's own frame and buttons.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

export function NativeSignaturePad({ ref, onChange }: SignaturePadProps): ReactNode {
  const viewRef = useRef<SignatureViewRef>(null);
  const pointGroupsRef = useRef<{ points: Stroke }[]>([]);
  const [dataUrls$] = useState(() => new Subject<string>());

  useImperativeHandle(ref, () => ({
    clear: () => viewRef.current?.clearSignature(),
    async readBitmap() {
      const nextDataUrl = firstValueFrom(dataUrls$.pipe(timeout(READ_TIMEOUT_MS)));
      // The page's first resize erases backgroundColor, and a JPEG shows transparency as black.
      // fromData paints the background again before it redraws the strokes.
      viewRef.current?.fromData(pointGroupsRef.current);
      viewRef.current?.readSignature();
      return decodeBitmap(decodeDataUri(await nextDataUrl));
    },
  }));

  const receivePointGroups = (json: string) => {
    pointGroupsRef.current = JSON.parse(json);
    onChange(pointGroupsRef.current.map((group) => group.points));
  };

  return (
    <SignatureView
      ref={viewRef}
      imageType="image/jpeg"
      backgroundColor={lightColors.surface}
      penColor={lightColors.textPrimary}
      minWidth={1.2}
      maxWidth={3}
      webStyle={WEB_STYLE}
      onEnd={() => viewRef.current?.getData()}
      onGetData={receivePointGroups}
      onOK={(dataUrl) => dataUrls$.next(dataUrl)}
    />
  );
}
