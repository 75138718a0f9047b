import { useState } from 'react';
import { useStore } from 'zustand';
import { type Fault, FAULT_COOKIE, readFault } from '../http-fake/faults';
import { createEntitlement } from '../stand-ins/billing';
import type { Phone } from '../stand-ins/phone';
import { Select, Switch } from './control-inputs';

const AI_FAULT_LABELS: Record<Fault | '', string> = {
  '': 'None (real server)',
  timeout: 'No answer for 20 s',
  '401': '401: session rejected',
  '402': '402: quota used up',
  '429': '429: rate limited',
  'remaining:3': '3 requests left',
  'remaining:0': 'Last request',
};

const BILLING_LABELS = {
  success: 'Succeeds',
  cancel: 'Is cancelled',
  failure: 'Fails',
};

interface FaultControlsProps {
  phone: Phone;
}

export function FaultControls({ phone }: FaultControlsProps) {
  const [aiFault, setAiFault] = useState<Fault | ''>(
    () => readFault(document.cookie) ?? '',
  );
  const faults = useStore(phone.faults);
  const billing = useStore(phone.billing.state);

  function changeAiFault(fault: Fault | '') {
    document.cookie = `${FAULT_COOKIE}=${fault}`;
    setAiFault(fault);
  }

  return (
    <section>
      <h2>Faults and billing</h2>
      <Select
        label="AI fault"
        options={AI_FAULT_LABELS}
        value={aiFault}
        onChange={changeAiFault}
      />
      <Select
        label="Purchase"
        options={BILLING_LABELS}
        value={billing.outcome}
        onChange={outcome => phone.billing.state.setState({ outcome })}
      />
      <Switch
        label="A purchase to restore"
        isOn={billing.remoteEntitlement !== null}
        onChange={isOn =>
          phone.billing.state.setState({
            remoteEntitlement: isOn ? createEntitlement('proAnnual') : null,
          })
        }
      />
      <Switch
        label="Keystore fails"
        isOn={faults.keystore}
        onChange={keystore => phone.faults.setState({ keystore })}
      />
      <Switch
        label="Database fails"
        isOn={faults.database}
        onChange={database => phone.faults.setState({ database })}
      />
    </section>
  );
}
