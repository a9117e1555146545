contentVersion: 2

exam:
  name: Security+
  code: SY0-701
  questionCount: 90
  durationMinutes: 90

domains:
  - id: "1.0"
    title: General Security Concepts
    shortTitle: Concepts
    weight: 12
    free: true
    objectives:
      - { id: "1.1", title: Security controls }
      - { id: "1.2", title: Core concepts }
      - { id: "1.3", title: Change management }
      - { id: "1.4", title: Cryptography }
  - id: "2.0"
    title: Threats and Vulnerabilities
    shortTitle: Threats
    weight: 22
    objectives:
      - { id: "2.1", title: Threat actors }
      - { id: "2.2", title: Attack surfaces }
      - { id: "2.3", title: Vulnerabilities }
      - { id: "2.4", title: Signs of attack }
      - { id: "2.5", title: Mitigations }
  - id: "3.0"
    title: Security Architecture
    shortTitle: Architecture
    weight: 18
    objectives:
      - { id: "3.1", title: Architecture models }
      - { id: "3.2", title: Securing infrastructure }
      - { id: "3.3", title: Protecting data }
      - { id: "3.4", title: Resilience and recovery }
  - id: "4.0"
    title: Security Operations
    shortTitle: Operations
    weight: 28
    objectives:
      - { id: "4.1", title: Hardening systems }
      - { id: "4.2", title: Asset management }
      - { id: "4.3", title: Vulnerability management }
      - { id: "4.4", title: Alerting and monitoring }
      - { id: "4.5", title: Enterprise defenses }
      - { id: "4.6", title: Identity and access }
      - { id: "4.7", title: Automation }
      - { id: "4.8", title: Incident response }
      - { id: "4.9", title: Investigation data }
  - id: "5.0"
    title: Security Program Management
    shortTitle: Program management
    weight: 20
    objectives:
      - { id: "5.1", title: Governance }
      - { id: "5.2", title: Risk management }
      - { id: "5.3", title: Third-party risk }
      - { id: "5.4", title: Compliance }
      - { id: "5.5", title: Audits and assessments }
      - { id: "5.6", title: Security awareness }

# The files of content/exams and content/sheets, in display order.
forms: [form-a, form-b, form-c, sample]
sheets: [ports, formulas, processes]
