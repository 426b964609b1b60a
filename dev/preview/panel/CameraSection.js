import { useState } from 'react';
import { renderBarcode } from '../fakes/labelScene';
import { setControls } from '../previewControls';
import { Checkbox, Select, useControls } from './panelInputs';

const SYMBOLOGIES = {
  code128: 'Code 128',
  qrcode: 'QR',
  ean13: 'EAN-13',
  datamatrix: 'DataMatrix',
  'gs1-128': 'GS1-128',
  gs1datamatrix: 'GS1 DataMatrix',
};

export const CameraSection = () => {
  const { usesWebcam, heldLabels = [] } = useControls();
  const [label, setLabel] = useState({
    symbology: 'code128',
    text: 'JL-20481-01',
  });

  return (
    <section>
      <h2>Camera</h2>
      <Checkbox
        label="Use the webcam"
        isChecked={usesWebcam}
        onChange={value => setControls({ usesWebcam: value })}
      />
      <Select
        label="Label format"
        value={label.symbology}
        options={SYMBOLOGIES}
        onChange={symbology => setLabel({ ...label, symbology })}
      />
      <label>
        Code
        <input
          value={label.text}
          onChange={event => setLabel({ ...label, text: event.target.value })}
        />
      </label>
      {renderBarcode(label) ? (
        <button
          onClick={() =>
            setControls({ heldLabels: [label], usesWebcam: false })
          }
        >
          Hold this label to the camera
        </button>
      ) : (
        <p>This code is not valid for {SYMBOLOGIES[label.symbology]}.</p>
      )}
      {heldLabels.length > 0 && (
        <button onClick={() => setControls({ heldLabels: [] })}>
          Take the label away
        </button>
      )}
    </section>
  );
};
