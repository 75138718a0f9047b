import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAction } from '../../../components/hooks/useAction';
import { useCore } from '../../../core/CoreProvider';
import { useSetting } from './useSetting';

/** `lost`: a folder was chosen, but the system no longer lets the app read it. */
export type FolderStatus = 'off' | 'on' | 'lost';

export function useScreenshotsFolder() {
  const { screenshots, device } = useCore().services;
  const isFocused = useStore(device.isCompanionFocused);
  const [folderUri, setFolderUri] = useSetting('screenshotsFolderUri');
  const [lostFolderUri, setLostFolderUri] = useState<string | null>(null);
  const { run, isBusy, error } = useAction();

  useEffect(() => {
    if (folderUri !== null && isFocused) {
      screenshots.listNewest(folderUri, 1).then(
        images => setLostFolderUri(images === null ? folderUri : null),
        () => setLostFolderUri(folderUri),
      );
    }
  }, [screenshots, folderUri, isFocused]);

  async function chooseFolder() {
    const pickedUri = await screenshots.pickFolder();
    if (pickedUri !== null) {
      setFolderUri(pickedUri);
      setLostFolderUri(null);
      if (folderUri !== null && folderUri !== pickedUri) {
        await screenshots.releaseFolder(folderUri);
      }
    }
  }

  async function revokeFolder() {
    if (folderUri !== null) {
      await screenshots.releaseFolder(folderUri);
      setFolderUri(null);
    }
  }

  const grantStatus = folderUri === lostFolderUri ? 'lost' : 'on';
  const status: FolderStatus = folderUri === null ? 'off' : grantStatus;
  return {
    status,
    isBusy,
    hasFailed: error !== null,
    choose: () => run(chooseFolder),
    revoke: () => run(revokeFolder),
  };
}
