import decodeQr from 'qr/decode.js';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CameraAccess, CameraPort, CameraViewProps } from '@/lib/ports/camera.port';

const DECODE_INTERVAL_MS = 100;
const CONSTRAINTS: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: 1280 }, height: { ideal: 720 } },
};

/** A browser reports the torch only on an open track, so `requestAccess` records it. */
let isTorchSupported = false;

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

async function requestAccess(): Promise<CameraAccess> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    isTorchSupported = stream.getVideoTracks().some(track => 'torch' in track.getCapabilities());
    stopStream(stream);
    return 'granted';
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    return isDenied ? 'denied' : 'unavailable';
  }
}

function decodeFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement): string | null {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null || video.readyState < video.HAVE_CURRENT_DATA) {
    return null;
  }
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  context.drawImage(video, 0, 0);
  try {
    return decodeQr(context.getImageData(0, 0, canvas.width, canvas.height));
  } catch {
    // The decoder throws for every frame that has no readable code.
    return null;
  }
}

function useCameraStream(isActive: boolean, onError: (error: Error) => void): MediaStream | null {
  const [stream, setStream] = useState<MediaStream | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let isCancelled = false;
    const request = navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    request.then(
      openedStream => isCancelled || setStream(openedStream),
      error => isCancelled || reportError(error)
    );
    return () => {
      isCancelled = true;
      setStream(null);
      request.then(stopStream, () => undefined);
    };
  }, [isActive]);

  return stream;
}

function BrowserCameraView({
  isActive,
  isTorchOn,
  onCodeRead,
  onError,
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const stream = useCameraStream(isActive, onError);
  const reportCode = useEffectEvent(onCodeRead);

  useEffect(() => {
    const video = videoRef.current;
    if (video === null || stream === null) {
      return;
    }
    video.srcObject = stream;
    const canvas = document.createElement('canvas');
    const timer = setInterval(() => {
      const value = decodeFrame(video, canvas);
      if (value !== null) {
        reportCode(value);
      }
    }, DECODE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [stream]);

  useEffect(() => {
    if (isTorchSupported) {
      const constraints = { advanced: [{ torch: isTorchOn } as MediaTrackConstraintSet] };
      // Scanning continues when the torch is refused.
      stream
        ?.getVideoTracks()[0]
        ?.applyConstraints(constraints)
        .catch(() => undefined);
    }
  }, [stream, isTorchOn]);

  return <video ref={videoRef} className="camera-preview" autoPlay muted playsInline />;
}

export const browserCamera: CameraPort = {
  requestAccess,
  hasTorch: async () => isTorchSupported,
  View: BrowserCameraView,
};
