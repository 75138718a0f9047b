import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { MAX_SCREENSHOT_COUNT } from '../../../clipboard/limits';
import { useCore } from '../../../core/CoreProvider';
import type { Screenshot } from '../../../services/images';

export type ScreenshotAccess = 'notChosen' | 'granted' | 'revoked';

const NO_SCREENSHOTS: readonly Screenshot[] = [];

/** The newest images of the chosen Screenshots folder. Nothing is read until one is chosen. */
export function useScreenshots() {
  const { services, settings } = useCore();
  const folderUri = useStore(settings, state => state.screenshotsFolderUri);
  const [listing, setListing] = useState<readonly Screenshot[] | null>(
    NO_SCREENSHOTS,
  );

  const reloadScreenshots = useCallback(() => {
    if (folderUri !== null) {
      services.screenshots
        .listNewest(folderUri, MAX_SCREENSHOT_COUNT)
        .then(setListing, () => setListing(null));
    }
  }, [services, folderUri]);
  useEffect(reloadScreenshots, [reloadScreenshots]);

  let access: ScreenshotAccess = 'notChosen';
  if (folderUri !== null) {
    access = listing === null ? 'revoked' : 'granted';
  }
  const screenshots = (access === 'granted' && listing) || NO_SCREENSHOTS;
  return { access, screenshots, reloadScreenshots };
}
