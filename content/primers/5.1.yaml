summary: Governance is how an organization decides what security it needs, writes those decisions down and makes someone accountable for each one.
sections:
  - heading: From intent to instructions
    body:
      - Senior management approves policies. The information security policy sits on top, with narrower ones beneath it. The acceptable use policy (AUP) governs what users do, business continuity keeps the work going, and disaster recovery restores IT. Others cover incident response, change management and the software development lifecycle (SDLC).
      - Standards add testable values for passwords, access, buildings and encryption. Procedures give the steps for tasks such as onboarding, offboarding and emergency changes, and a playbook is the procedure for one type of incident.
  - heading: Pressure from outside
    body:
      - Internal rules must satisfy local, national and foreign law. In the US, HIPAA covers health records, GLBA covers financial customers' data and SOX covers financial reporting.
      - Industries add their own rules, such as PCI DSS, which binds merchants by contract to protect payment card data. ISO 27001 is an international standard that an organization can be certified against.
      - Because laws, threats and technology all move, documents are reviewed on a schedule and after any significant change.
  - heading: Who decides
    body:
      - The board of directors oversees cyber risk and answers to shareholders. Committees bring departments together and make recommendations, while government regulators impose rules from outside.
      - Centralized governance gives consistency. Decentralized governance lets each unit decide for itself, which is quicker but uneven.
      - Each data set also has named roles, and the way to tell them apart is to ask who makes a decision and who carries it out.
contrasts:
  - heading: Which document?
    terms:
      - term: Policy
        cue: Mandatory and broad. Says what and why.
      - term: Standard
        cue: Mandatory and measurable. Names a value or technology.
      - term: Procedure
        cue: Mandatory steps, in order.
      - term: Guideline
        cue: Optional advice. Says "should."
  - heading: Which data role?
    terms:
      - term: Owner
        cue: A senior manager who classifies the data and approves access.
      - term: Steward
        cue: Looks after quality, definitions and metadata.
      - term: Custodian
        cue: Runs the backups, encryption and permissions.
      - term: Controller
        cue: Decides why and how personal data is processed.
      - term: Processor
        cue: An outside party that follows the controller's instructions.
  - heading: Which plan?
    terms:
      - term: BCP
        cue: Business continuity plan. Keeps business functions running, even by hand.
      - term: DRP
        cue: Disaster recovery plan. Rebuilds IT systems, often at another site.
      - term: IRP
        cue: Incident response plan. Contains and cleans up an attack.
sources:
  - NIST SP 800-12 Rev. 1, section 5.1
  - NIST SP 800-34 Rev. 1, section 2.2
  - GDPR, Article 4
