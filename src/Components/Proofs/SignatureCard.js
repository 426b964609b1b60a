import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../Hooks/useFormatters';
import { AttachmentImage } from './AttachmentImage';
import { ProofCard } from './ProofCard';

/** Without `signature`, it says that the customer has not signed. */
export const SignatureCard = ({ signature }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const subtitle = signature
    ? `${signature.signerName} · ${formatTime(signature.createdAt)}`
    : t('signature.notSigned');

  return (
    <ProofCard
      icon="draw"
      title={t('tiles.signature')}
      subtitle={subtitle}
      records={signature ? [signature] : []}
    >
      {signature && (
        <AttachmentImage
          attachment={signature}
          label={t('signature.imageLabel', { name: signature.signerName })}
          resizeMode="contain"
          showsReason
          style={styles.image}
        />
      )}
    </ProofCard>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  image: {
    height: 180,
    backgroundColor: colors.paper,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
