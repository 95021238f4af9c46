import type { FC, PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { dialogStore, toastStore } from '../overlays';
import Dialog from './Dialog';
import ToastCard from './ToastCard';

/** Draws the toast and the dialog above every screen, the recovery screen included. */
const OverlayProvider: FC<PropsWithChildren> = ({ children }) => {
  const { toast, serial } = useStore(toastStore);
  const { dialog } = useStore(dialogStore);
  return (
    <>
      {children}
      {toast && <ToastCard key={serial} {...toast} />}
      {dialog && <Dialog question={dialog} onAnswer={dialog.close} />}
    </>
  );
};

export default OverlayProvider;
