import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import Banner from '../Banner';

export default function ReadOnlyBanner() {
  const { t } = useTranslation();
  return <Banner icon={Lock} message={t('progressions.readOnly')} />;
}
