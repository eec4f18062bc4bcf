type BreachRef = {
  breachId: string;
  /** An email address or a site id; neither can contain a colon. */
  ownerId: string;
};

export function createBreachRefId({breachId, ownerId}: BreachRef): string {
  return `${breachId}:${ownerId}`;
}

export function parseBreachRefId(refId: string): BreachRef {
  const separatorIndex = refId.lastIndexOf(':');
  return {
    breachId: refId.slice(0, separatorIndex),
    ownerId: refId.slice(separatorIndex + 1),
  };
}
