import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StepScreen } from '@/components/ui/StepScreen';
import { type BookingFormOptions, useBookingForm } from '@/hooks/bookings/useBookingForm';

import { ContactStep } from './ContactStep';
import { PaymentStep, ReviewStep } from './FinalSteps';
import { OfferStep } from './OfferStep';
import { SlotsStep } from './SlotsStep';

export function BookingFlow({ providerName, ...options }: BookingFormOptions & { providerName: string }) {
  const { t } = useTranslation();
  const flow = useBookingForm(options);
  const { form, offer, request, step, selectedProfile, isLastStep } = flow;

  return (
    <StepScreen
      title={t(step === 'payment' ? 'bookings.payment.title' : 'bookings.form.title')}
      stepIndex={flow.stepIndex}
      stepCount={flow.stepCount}
      onBack={flow.goBack}
      footer={
        <Button
          label={t(isLastStep ? 'bookings.form.submit' : 'common.next')}
          isLoading={form.isSubmitting}
          onPress={flow.goForward}
        />
      }
    >
      {step === 'offer' && (
        <OfferStep
          form={form}
          providerName={providerName}
          offers={options.offers}
          offer={offer}
          profiles={flow.profiles}
          profile={selectedProfile}
        />
      )}
      {step === 'slots' && <SlotsStep form={form} />}
      {step === 'contact' && <ContactStep form={form} />}
      {step === 'review' && request && offer && (
        <ReviewStep request={request} offer={offer} postcode={selectedProfile.postcode} />
      )}
      {step === 'payment' && request && offer && <PaymentStep request={request} offer={offer} />}
    </StepScreen>
  );
}
