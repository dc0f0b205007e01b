import {useEffect, useState} from 'react';
import {Panel} from './Panel';
import {PhoneFrame} from './PhoneFrame';

const PHONE_NUMBERS = [1, 2];

/** The wide layout: one or two phones, and the panel that controls the selected one. */
export function Desktop() {
  const [phoneCount, setPhoneCount] = useState(1);
  const [selectedNumber, setSelectedNumber] = useState(1);
  // A relaunch replaces the entry, so that the panel binds to the new page's controls.
  const [phones, setPhones] = useState<Record<number, {window: Window}>>({});
  const selectedPhone = phones[selectedNumber];

  useEffect(() => {
    if (selectedPhone) {
      window.devControls = selectedPhone.window.devControls;
    }
  }, [selectedPhone]);

  function showPhones(count: number): void {
    setPhoneCount(count);
    setSelectedNumber(count);
    setPhones(current => ({1: current[1]}));
  }

  const visibleNumbers = PHONE_NUMBERS.slice(0, phoneCount);
  return (
    <div className="desktop">
      {visibleNumbers.map(phoneNumber => (
        <PhoneFrame
          key={phoneNumber}
          phoneNumber={phoneNumber}
          phoneCount={phoneCount}
          isHighlighted={phoneCount > 1 && phoneNumber === selectedNumber}
          onLoad={window =>
            setPhones(current => ({...current, [phoneNumber]: {window}}))
          }
        />
      ))}
      <aside className="panel" aria-label="Device controls">
        <header>
          <h1>Maju preview</h1>
          <button onClick={() => showPhones(phoneCount === 1 ? 2 : 1)}>
            {phoneCount === 1 ? 'Open a second phone' : 'Close phone 2'}
          </button>
        </header>
        {phoneCount > 1 && (
          <div className="tabs">
            {visibleNumbers.map(phoneNumber => (
              <button
                key={phoneNumber}
                aria-pressed={phoneNumber === selectedNumber}
                onClick={() => setSelectedNumber(phoneNumber)}>
                Phone {phoneNumber}
              </button>
            ))}
          </div>
        )}
        {selectedPhone && (
          <Panel
            controls={selectedPhone.window.devControls}
            onRelaunch={() => selectedPhone.window.location.reload()}
          />
        )}
      </aside>
    </div>
  );
}
