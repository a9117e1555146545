summary: Many outages and security holes come from well-meant changes. Change management makes sure that each one is reviewed, reversible and recorded.
sections:
  - heading: The path of a change
    body:
      - A change starts with a formal request and has one owner, who answers for it to the end. Stakeholders, meaning everyone it affects, are consulted.
      - An impact analysis predicts what could break, test results show that it worked outside production, and a backout plan says how to undo it. A change advisory board then approves or rejects it.
      - The work is done in a maintenance window and verified before the request is closed. The window must leave time for the backout as well as for the change itself.
  - heading: Technical side effects
    body:
      - Approval covers only the work described, and anything else is a restricted activity that needs its own request. An update changes a program's hash, so an allow list, which blocks whatever it does not name, must be updated too. A deny list blocks only what it names.
      - Many patches do nothing until the service or application restarts, and a restart can mean downtime. Dependencies carry a change's effects to other systems and dictate the order of work. Legacy applications are the riskiest to touch, because nobody supports them if they break.
  - heading: Finishing the job
    body:
      - A change is complete only when diagrams, policies and procedures match the new reality. Routine tasks get a standard operating procedure, so that everyone performs them the same way. Version control keeps each revision of code and configuration with its author and date, which gives both an audit trail and a way back.
contrasts:
  - heading: Which part of the request?
    terms:
      - term: Impact analysis
        cue: What might this affect?
      - term: Test results
        cue: Has it worked somewhere safe?
      - term: Backout plan
        cue: How do we return to the last working state?
  - heading: Which kind of change?
    terms:
      - term: Standard
        cue: Routine, low in risk and approved in advance.
      - term: Normal
        cue: Goes through the full review.
      - term: Emergency
        cue: Cannot wait, so it is approved quickly and reviewed afterward.
  - heading: Window or freeze?
    terms:
      - term: Maintenance window
        cue: The agreed time for making changes.
      - term: Change freeze
        cue: A period when only emergency changes are allowed.
sources:
  - NIST SP 800-128, section 3.3.2
