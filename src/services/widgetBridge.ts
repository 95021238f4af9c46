export interface WidgetBridge {
  /** Hands the home-screen widget its snapshot, as JSON. */
  publish(snapshot: string): Promise<void>;
}
