import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';

/**
 * Keeps the link that launched the app, or the last one opened while signed out. The returned
 * function yields it once, so that the next account to sign in does not open it again.
 */
export function usePendingLink(isSignedIn: boolean): () => Promise<string | null | undefined> {
  const isLaunchLinkUsed = useRef(false);
  const signedOutLink = useRef<string | null>(null);

  useEffect(() => {
    if (isSignedIn) return;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      signedOutLink.current = url;
    });
    return () => subscription.remove();
  }, [isSignedIn]);

  return async () => {
    const link =
      signedOutLink.current ?? (isLaunchLinkUsed.current ? null : Linking.getInitialURL());
    signedOutLink.current = null;
    isLaunchLinkUsed.current = true;
    return link;
  };
}
