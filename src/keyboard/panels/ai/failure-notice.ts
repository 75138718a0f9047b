import { type AiFailure, REMEDIES } from '../../../ai/failure';
import { type Core, openDestination } from '../../../core/core';
import { t } from '../../../i18n';
import type { Notice } from '../../keyboard-model';

/** The link to the companion screen that resolves `failure`, if there is one. */
export function getRemedyLink(
  core: Core,
  failure: AiFailure,
): Notice['action'] {
  const { destination } = REMEDIES[failure];
  return (
    destination && {
      label: t(`remedy.${destination}`),
      onPress: () => openDestination(core, destination),
    }
  );
}

/** `failure` in one line, with its link or else with `onRetry`. */
export function createFailureNotice(
  core: Core,
  failure: AiFailure,
  onRetry?: () => void,
): Notice {
  const retry =
    onRetry && REMEDIES[failure].canRetry
      ? { label: t('common.retry'), onPress: onRetry }
      : undefined;
  return {
    message: t(`failure.${failure}`),
    action: getRemedyLink(core, failure) ?? retry,
  };
}
