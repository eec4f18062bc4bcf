export type GuideStep = {
  text: string;
  link?: {label: string; url: string};
  /** As displayed, for example "888-298-0045". */
  phone?: string;
};
