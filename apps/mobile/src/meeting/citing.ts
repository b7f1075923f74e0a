import type { Meeting, Remark } from '@parliament/minutes';
import { citationOf, officialUrl } from '@parliament/minutes/reading';
import { isSampleIssueId } from '@parliament/minutes/sample';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';
import { language, t } from '@/i18n/i18n';
import { showToast } from '@/services/toast';

/** The sample is invented, so it is neither linked to the library nor credited to it. */
export const hasOfficialPage = ({ issueId }: Meeting): boolean => !isSampleIssueId(issueId);

export function citationText(remark: Remark, sentences: Iterable<number>): string {
  return citationOf(
    remark,
    language,
    sentences,
    hasOfficialPage(remark) ? undefined : t('meeting:sampleSource'),
  );
}

export async function copyText(text: string, done: string = t('meeting:copied')): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? done : t('meeting:notCopied'));
}

/** A browser may have nothing to share with, and then the text is copied. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    const isCancelled = error instanceof Error && error.name === 'AbortError';
    if (!isCancelled) await copyText(message, t('meeting:copiedInstead'));
  }
}

export function openOfficialPage(record: { issueId: string; speechOrder?: number }): void {
  openURL(officialUrl(record)).catch(() => showToast(t('meeting:notOpened')));
}
