import { useEffect, useEffectEvent } from 'react';
import type { IncomingContent, IncomingImage, ShareReceiverProps } from '@/lib/services';

const SHARE_EVENT_TYPE = 'cookback-share';

export const createIncomingImage = (blob: Blob): IncomingImage => ({
  type: 'image',
  uri: URL.createObjectURL(blob),
});

const shareContent = (detail: IncomingContent) =>
  window.dispatchEvent(new CustomEvent(SHARE_EVENT_TYPE, { detail }));

export async function shareFile(file: Blob) {
  shareContent(
    file.type === 'text/plain' ? { type: 'text', text: await file.text() } : createIncomingImage(file),
  );
}

function shareTransferredData(event: Event, transfer: DataTransfer | null) {
  const file = transfer?.files[0];
  const text = transfer?.getData('text/plain');
  if (!file && event.target instanceof HTMLInputElement) return;
  event.preventDefault();
  if (file) void shareFile(file);
  else if (text?.trim()) shareContent({ type: 'text', text });
}

/** Stands in for the share sheet: it receives what is dropped on the page, pasted or passed to `shareFile`. */
export function BrowserShareReceiver({ onShare }: ShareReceiverProps) {
  const deliverShare = useEffectEvent(onShare);
  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener(
      SHARE_EVENT_TYPE,
      (event) => deliverShare((event as CustomEvent<IncomingContent>).detail),
      options,
    );
    window.addEventListener('dragover', (event) => event.preventDefault(), options);
    window.addEventListener('drop', (event) => shareTransferredData(event, event.dataTransfer), options);
    window.addEventListener('paste', (event) => shareTransferredData(event, event.clipboardData), options);
    return () => controller.abort();
  }, []);
  return null;
}
