import {useEffect, useState} from 'react';
import {
  ALL_CALLERS,
  setProviderControls,
} from '../../functions/providerControls';
import {SwitchField} from './fields';

interface ProviderSwitchProps {
  label: string;
  controlName: 'shouldFailTranslate' | 'shouldFailSynthesize';
}

/** Fails a fake provider for every phone. Loading the page turns the failure off. */
export function ProviderSwitch({label, controlName}: ProviderSwitchProps) {
  const [isFailing, setIsFailing] = useState(false);

  useEffect(() => {
    setProviderControls(ALL_CALLERS, {[controlName]: isFailing});
  }, [controlName, isFailing]);

  return (
    <SwitchField label={label} isChecked={isFailing} onChange={setIsFailing} />
  );
}
