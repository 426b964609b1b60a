import { useState } from 'react';
import { renderBarcode } from '../fakes/labelScene';
import { setControls } from '../previewControls';
import { findNextItem } from './nextItem';
import { Checkbox, Select, useControls } from './panelInputs';
import { Section } from './Section';

const SYMBOLOGIES = {
  code128: 'Code 128',
  qrcode: 'QR',
  ean13: 'EAN-13',
  datamatrix: 'DataMatrix',
  'gs1-128': 'GS1-128',
  gs1datamatrix: 'GS1 DataMatrix',
};

function holdLabel(label) {
  setControls({ heldLabels: [label], usesWebcam: false });
}

export const CameraSection = () => {
  const { usesWebcam, heldLabels = [] } = useControls();
  const [label, setLabel] = useState({
    symbology: 'code128',
    text: 'JL-20481-01',
  });
  const [hasNoNextItem, setHasNoNextItem] = useState(false);
  const isValid = Boolean(renderBarcode(label));

  const holdNextItem = async () => {
    const item = await findNextItem();
    setHasNoNextItem(!item);
    if (item) {
      const itemLabel = { symbology: 'code128', text: item.code };
      setLabel(itemLabel);
      holdLabel(itemLabel);
    }
  };

  return (
    <Section icon="barcode-scan" title="Camera">
      <button className="primary" onClick={holdNextItem}>
        Hold the next parcel to the camera
      </button>
      {hasNoNextItem && <p>The current mission has nothing left to scan.</p>}
      <label>
        Code
        <input
          value={label.text}
          onChange={event => setLabel({ ...label, text: event.target.value })}
        />
      </label>
      <Select
        label="Format"
        value={label.symbology}
        options={SYMBOLOGIES}
        onChange={symbology => setLabel({ ...label, symbology })}
      />
      {!isValid && (
        <p>This code is not valid for {SYMBOLOGIES[label.symbology]}.</p>
      )}
      <div className="buttons">
        <button disabled={!isValid} onClick={() => holdLabel(label)}>
          Hold this code
        </button>
        <button
          disabled={heldLabels.length === 0}
          onClick={() => setControls({ heldLabels: [] })}
        >
          Take it away
        </button>
      </div>
      <Checkbox
        label="Use the webcam"
        isChecked={usesWebcam}
        onChange={value => setControls({ usesWebcam: value })}
      />
    </Section>
  );
};
