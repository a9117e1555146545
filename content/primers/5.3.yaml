summary: You can outsource work but not accountability. This objective covers how to vet a vendor, which agreement to sign and how to keep watch afterward.
sections:
  - heading: Before you sign
    body:
      - Due diligence examines a vendor's finances, history and security, in proportion to the data and access it will have. Supply chain analysis extends the search to the vendor's own suppliers.
      - Anyone with a personal stake in a bidder has a conflict of interest and should step aside. This is also the time to negotiate a right-to-audit clause, because a vendor need not allow an inspection it never agreed to.
  - heading: Weighing the evidence
    body:
      - Questionnaires are cheap and easy to compare, but the answers are self-reported. Internal audit reports show that a vendor checks itself. An independent assessment is stronger because an outsider did the checking, and a penetration test shows what can really be exploited.
      - Any test needs written permission and rules of engagement, which fix the targets, hours, techniques and contacts.
  - heading: Choosing the agreement
    body:
      - First ask whether one side is buying from the other or the two are cooperating. A purchase often stacks several documents. An NDA protects the early talks, an MSA frames the relationship, a SOW orders each project and an SLA measures the ongoing service.
      - For cooperation, ask how firm the commitment is and whether profits are shared.
  - heading: After you sign
    body:
      - Vendor monitoring compares performance with what was promised and refreshes the evidence. A breach, a takeover or a move abroad calls for a new assessment right away. When the contract ends, revoke the vendor's access and confirm that your data was returned or destroyed.
contrasts:
  - heading: Buying a service
    terms:
      - term: MSA
        cue: Master service agreement. Legal terms agreed on once for all future work.
      - term: SOW or WO
        cue: Statement of work or work order. The tasks, deliverables and dates of one job.
      - term: SLA
        cue: Service-level agreement. Uptime and response targets, with remedies.
      - term: NDA
        cue: Non-disclosure agreement. Signed before secrets are shared.
  - heading: Working as equals
    terms:
      - term: MOU
        cue: Memorandum of understanding. Broad intent, usually not binding.
      - term: MOA
        cue: Memorandum of agreement. Specific duties for each side, and may be binding.
      - term: BPA
        cue: Business partners agreement. Shared ownership, profits and decisions.
sources:
  - NIST CSF 2.0, GV.SC-06
  - NIST SP 800-47 Rev. 1, section 3.1.5
