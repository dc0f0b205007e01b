import type {Settings} from '../../types/settings';
import {settingsChanged} from '../slices/settingsSlice';
import type {AppThunk} from '../thunkTypes';

/** Applies `changes` at once. Resolves to false when they could not be stored. */
export function updateSettings(
  changes: Partial<Settings>,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, {services}) => {
    dispatch(settingsChanged(changes));
    return services.preferences.writeSettings(getState().settings).then(
      () => true,
      () => false,
    );
  };
}

export function setRecognizerAvailability(
  languageTag: string,
  isAvailable: boolean,
): AppThunk {
  return (dispatch, getState) => {
    const tags = getState().settings.languagesWithoutRecognizer;
    const wasAvailable = !tags.includes(languageTag);
    if (isAvailable !== wasAvailable) {
      dispatch(
        updateSettings({
          languagesWithoutRecognizer: isAvailable
            ? tags.filter(tag => tag !== languageTag)
            : [...tags, languageTag],
        }),
      );
    }
  };
}
