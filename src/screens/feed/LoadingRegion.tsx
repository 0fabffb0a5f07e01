import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Presents a group of skeletons to screen readers as one progress indicator. */
export function LoadingRegion(props: ViewProps) {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('feed.loading')} {...props} />;
}
