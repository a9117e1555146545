summary: You cannot protect equipment, software or data that you do not know you have. Asset management follows each item from purchase to disposal, so that none is forgotten along the way.
sections:
  - heading: Acquire and assign
    body:
      - Security starts at acquisition, when you can still demand features, years of updates and a trustworthy supplier. Each asset then gets an owner, a named person who answers for it and approves changes. It also gets a classification, taken from the most sensitive data that it holds, which decides how strictly it is handled.
  - heading: Keep track
    body:
      - The inventory records what hardware and software you have, where it is and who owns it. Patching and incident response both rely on it.
      - Records go stale, so enumeration scans the network for what is really there. A device that answers but has no record may be a rogue, and one that has a record but never answers may be lost or stolen.
  - heading: Dispose safely
    body:
      - Deleting or quick-formatting leaves data recoverable. Sanitization removes it properly, and the method must suit the media.
      - Overwriting works on hard disks but misses cells in an SSD. Degaussing works only on magnetic media. Cryptographic erase destroys the key of an encrypted drive in seconds.
      - Failed or highly sensitive drives are physically destroyed, and a certificate of destruction lists each one by serial number. Remember the drives inside copiers and other equipment.
  - heading: Keep data just long enough
    body:
      - Retention rules say how long each kind of record must be kept, whatever happens to the hardware. Check them before wiping anything, and archive what is still required. After the period ends, keeping data only adds to what a breach could expose.
contrasts:
  - heading: Record or discovery?
    terms:
      - term: Inventory
        cue: The list of what you should have.
      - term: Enumeration
        cue: The scan that shows what you do have.
  - heading: Which disposal step?
    terms:
      - term: Sanitization
        cue: The data is gone, and the media can often be reused.
      - term: Destruction
        cue: The media itself is gone.
      - term: Certification
        cue: The written evidence that either was done.
  - heading: Who does what?
    terms:
      - term: Owner
        cue: Makes the decisions and is accountable for them.
      - term: Custodian
        cue: Does the daily upkeep.
sources:
  - NIST SP 800-53 Rev. 5, CM-8
  - NIST SP 800-88 Rev. 1, section 2.5
