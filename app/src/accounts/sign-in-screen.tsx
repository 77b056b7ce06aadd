import { useState, type ReactNode } from 'react';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import type { Step } from './sign-in-step';

export function SignInScreen(): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'email', email: '' });
  const Shown = step.name === 'email' ? EmailStep : CodeStep;
  return <Shown key={step.name} step={step} onStep={setStep} />;
}
