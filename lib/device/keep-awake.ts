export interface KeepAwakeService {
  setKeepAwake(isEnabled: boolean): void;
}
