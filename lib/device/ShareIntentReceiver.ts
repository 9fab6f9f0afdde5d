import { useShareIntent, type ShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { IncomingContent, ShareReceiverProps } from '../services';

/** Android delivers `file://` followed by an unescaped path. */
function convertPathToUri(path: string): string {
  const isUnescapedPath = path.startsWith('/') || (Platform.OS === 'android' && path.startsWith('file://'));
  return isUnescapedPath
    ? `file://${path.replace('file://', '').split('/').map(encodeURIComponent).join('/')}`
    : path;
}

function convertShareIntent({ files, text }: ShareIntent): IncomingContent {
  const file = files?.[0];
  if (file)
    return { type: 'image', uri: convertPathToUri(file.path), fileName: file.fileName, byteCount: file.size };
  return text ? { type: 'text', text } : { type: 'unreadable' };
}

export function ShareIntentReceiver({ onShare }: ShareReceiverProps) {
  const { shareIntent, resetShareIntent, error } = useShareIntent();
  const deliverShare = useEffectEvent(() => {
    onShare(convertShareIntent(shareIntent));
    resetShareIntent();
  });
  useEffect(() => {
    // `hasShareIntent` stays false for a share without content, such as a .txt file on Android.
    if (shareIntent.type || error) deliverShare();
  }, [shareIntent, error]);
  return null;
}
