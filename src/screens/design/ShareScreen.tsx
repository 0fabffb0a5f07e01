import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { DesignPlaceholder } from './DesignPlaceholder';
import { ShareContent } from './ShareContent';
import { useDesign } from './useDesign';

export function ShareScreen({ route: { params } }: ScreenProps<'Share'>) {
  const { t } = useTranslation();
  const result = useDesign(params.designId);
  const design = result.detail;
  return (
    <Screen testID="design-screen-share">
      <Header leading="close" title={t('design.share.title')} />
      {design ? (
        <ShareContent design={design} initialSideName={params.sideName ?? design.coverSide} />
      ) : (
        <DesignPlaceholder result={result} />
      )}
    </Screen>
  );
}
