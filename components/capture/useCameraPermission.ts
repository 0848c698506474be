import {useEffect, useState} from 'react';
import type {CameraPermission} from '../../services/camera';
import {useIsInForeground, useServices} from '../generic/services';

/** Asks once, and looks again whenever the user returns, as from system settings. */
export function useCameraPermission(): CameraPermission {
  const {camera} = useServices();
  const isInForeground = useIsInForeground();
  const [permission, setPermission] = useState(camera.permission);

  useEffect(() => {
    if (camera.permission() === 'not_asked') {
      camera
        .requestPermission()
        .then(setPermission, () => setPermission('denied'));
    }
  }, [camera]);

  useEffect(() => {
    const current = camera.permission();
    // After one refusal Android still says "not asked", which must not hide the explanation.
    if (isInForeground && current !== 'not_asked') {
      setPermission(current);
    }
  }, [camera, isInForeground]);

  return permission;
}
