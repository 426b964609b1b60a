import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { getErrorCode } from '../../Domain/errors';
import { useControllers } from '../../Hooks/useRuntime';
import { getInputsByKey } from './formValues';

/** Saves the draft on each change of `form`. `errorCode` is set while the last change is unsaved. */
export const useDraftSaving = ({ missionId, fields, form, hasDraft }) => {
  const { forms } = useControllers();
  const { getValues, subscribe } = form;
  const [isSaved, setIsSaved] = useState(hasDraft);
  const [errorCode, setErrorCode] = useState(null);

  useEffect(() => {
    let previousInputs = getInputsByKey(fields, getValues());

    async function saveChangedInputs({ values }) {
      const inputs = getInputsByKey(fields, values);
      if (isEqual(inputs, previousInputs)) {
        return;
      }
      previousInputs = inputs;
      try {
        await forms.saveDraft({ missionId, inputs });
        setIsSaved(true);
        setErrorCode(null);
      } catch (error) {
        setIsSaved(false);
        setErrorCode(getErrorCode(error));
      }
    }

    return subscribe({
      formState: { values: true },
      callback: saveChangedInputs,
    });
  }, [forms, missionId, fields, getValues, subscribe]);

  return { isSaved, errorCode };
};
