import { type Claim, nameAnswerFormSchema } from '@jorakhata/domain/account/claim';
import { isEasyToGuess } from '@jorakhata/domain/account/owner-name';
import type { Session } from '@jorakhata/domain/account/session';
import { type ComponentType, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useClaim } from '@/hooks/account/useClaim';
import { useSignInCall } from '@/hooks/account/useSignInCall';
import { useBackButton } from '@/hooks/useBackButton';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useDevice } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { answerClaim, startEmptyBooks } from '@/services/account/claims';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import type { FrameProps } from './CodeStep';

interface ClaimStepProps {
  Frame: ComponentType<FrameProps>;
  claim: Claim;
  /** Offers a way out for someone who cannot answer. It resolves to whether they are sure. */
  confirmStartEmpty?: () => Promise<boolean>;
  onSession: (session: Session) => Promise<void>;
  onBack: () => void;
}

/** Asks for the name on a number's books, and meanwhile waits for a signed-in phone's approval. */
export function ClaimStep({
  Frame,
  claim: { claimToken, pin },
  confirmStartEmpty,
  onSession,
  onBack,
}: ClaimStepProps): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useDevice();
  const format = useFormat();
  const { call, isOffline, problem } = useSignInCall();
  const settle = useClaim(claimToken, onSession, onBack);
  const { control, handleSubmit } = useSchemaForm(nameAnswerFormSchema, {
    name: '',
    contactName: '',
  });
  const name = useWatch({ control, name: 'name' });
  const { isSubmitted } = useFormState({ control });
  useBackButton(onBack);

  const answer = handleSubmit((names) =>
    call(() => settle(() => answerClaim(apiUrl, { claimToken, ...names }))),
  );

  async function startEmpty(): Promise<void> {
    if (await confirmStartEmpty?.())
      await call(() => settle(() => startEmptyBooks(apiUrl, claimToken)));
  }

  return (
    <Frame
      footer={
        <>
          <Button label={t('account.access.claim.open')} onPress={answer} />
          {confirmStartEmpty && (
            <Button
              look="outline"
              label={t('account.access.claim.startEmpty')}
              onPress={startEmpty}
            />
          )}
        </>
      }
    >
      {isOffline && (
        <Notice icon="cloud-offline-outline" text={t('account.welcome.needsInternet')} />
      )}
      <Panel>
        {problem === undefined ? (
          <Text>{t('account.access.claim.why')}</Text>
        ) : (
          <Notice tone="away" text={problem} />
        )}
        <FormField
          control={control}
          name="name"
          label={t('account.access.claim.name')}
          hint={t('account.access.claim.nameHint')}
        />
        {isSubmitted && name.trim() !== '' && isEasyToGuess(name) && (
          <FormField
            control={control}
            name="contactName"
            label={t('account.access.claim.contactName')}
          />
        )}
      </Panel>
      <Panel>
        <Text bold>{t('account.access.claim.otherPhone')}</Text>
        <Text ink="quiet">{t('account.access.claim.otherPhoneHint')}</Text>
        <Text size="title" bold ink="primary" className="text-center">
          {format.digits(pin)}
        </Text>
      </Panel>
      <Button look="plain" label={t('kit.cancel')} onPress={onBack} />
    </Frame>
  );
}
