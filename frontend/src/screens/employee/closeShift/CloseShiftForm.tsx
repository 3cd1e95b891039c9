import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, ScreenBannerContext } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import type { CloseDrafts } from '../../../hooks/useCloseDrafts';
import { useOpeningFloat } from '../../../hooks/useOpeningFloat';
import { CLOSE_STEPS, type CloseDraft, type CloseStep } from '../../../services/sync/closeDrafts';
import { closeShiftSchema, figuresSchema, type CloseShiftValues } from './closeShiftSchema';
import { CountStep } from './CountStep';
import { FiguresStep } from './FiguresStep';
import { FloatStep } from './FloatStep';
import { PhotoStep } from './PhotoStep';
import { SummaryStep } from './SummaryStep';
import { useDraftAutosave } from './useDraftAutosave';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface CloseShiftFormProps {
  initialDraft: CloseDraft;
  drafts: CloseDrafts;
}

/** A saved amount such as "2.510" stops being valid when the language changes. */
function getInitialStep({ step, values }: CloseDraft): CloseStep {
  const needsValidFigures = step === 'photo' || step === 'summary';
  return needsValidFigures && !figuresSchema.safeParse(values).success ? 'figures' : step;
}

function findInvalidStep(errors: FieldErrors<CloseShiftValues>): CloseStep | undefined {
  if (errors.commission || errors.balance) return 'figures';
  return errors.quantities || errors.coins ? 'count' : undefined;
}

export function CloseShiftForm({ initialDraft, drafts }: CloseShiftFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoStore } = useAdapters();
  const { shift } = initialDraft;
  const openingFloat = useOpeningFloat(shift.shopId);
  const [startedAt] = useState(initialDraft.startedAt);
  const [step, setStep] = useState(() => getInitialStep(initialDraft));
  const [photoFileName, setPhotoFileName] = useState(initialDraft.photoFileName);
  const form = useForm({
    resolver: zodResolver(closeShiftSchema),
    defaultValues: initialDraft.values,
  });
  const draft = { shift, startedAt, step, photoFileName };
  const { hasSaveError, finishDraft } = useDraftAutosave(form, draft, drafts);

  // A draft names a deleted photo when it could not be saved after a retake.
  useEffect(() => {
    if (!photoFileName) return;
    void photoStore.getPhotoUri(photoFileName).then((uri) => {
      if (uri === null) setPhotoFileName(null);
    });
  }, [photoFileName, photoStore]);

  const previousStep = CLOSE_STEPS[CLOSE_STEPS.indexOf(step) - 1];
  usePreventRemove(previousStep !== undefined, ({ data: { action } }) => {
    if (previousStep && BACK_ACTION_TYPES.includes(action.type)) setStep(previousStep);
    else navigation.dispatch(action);
  });

  /** Goes to the first step with an invalid field, or to `nextStep` when there is none. */
  function advanceStep(nextStep: CloseStep): void {
    void form.handleSubmit(
      () => setStep(nextStep),
      (errors) => setStep(findInvalidStep(errors) ?? nextStep),
    )();
  }

  function replacePhoto(fileName: string): void {
    setPhotoFileName(fileName);
    setStep('summary');
    if (photoFileName) void photoStore.deletePhoto(photoFileName);
  }

  function renderStep(): ReactNode {
    if (step === 'float') {
      return (
        <FloatStep
          shopName={shift.shopName}
          openingFloat={openingFloat}
          onNext={() => setStep('figures')}
        />
      );
    }
    if (step === 'figures') {
      return (
        <FiguresStep
          form={form}
          previousCountAt={openingFloat.parts.previous_count?.counted_at}
          onNext={() => advanceStep('count')}
        />
      );
    }
    if (step === 'count') {
      return (
        <CountStep form={form} onNext={() => advanceStep(photoFileName ? 'summary' : 'photo')} />
      );
    }
    if (step === 'photo' || !photoFileName) {
      return (
        <PhotoStep
          onCapture={replacePhoto}
          onKeepPhoto={photoFileName ? () => setStep('summary') : undefined}
        />
      );
    }
    return (
      <SummaryStep
        form={form}
        draft={{ ...draft, photoFileName }}
        openingFloat={openingFloat}
        onSelectStep={setStep}
        onQueued={finishDraft}
      />
    );
  }

  // The form works offline, so its banner reports a failed save instead of the connection.
  const banner = hasSaveError && (
    <Notice banner tone="warning" message={t('closeShift.draftNotSaved')} />
  );
  return <ScreenBannerContext value={banner}>{renderStep()}</ScreenBannerContext>;
}
